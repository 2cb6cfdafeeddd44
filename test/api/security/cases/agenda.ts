import { MARKER } from '../../../support/marker';
import { book, feb } from '../../../support/scheduling';
import { ANY_PROVIDER, type TRouteCases } from '../routeCase';

export const cases: TRouteCases = {
    listProposalAnswers: {
        allowed: ANY_PROVIDER,
        async arrange({ owner, provider }) {
            const params = await book(owner, feb(8));
            const proposal = await provider.proposeTime({ params, body: { proposedStartAt: feb(9) } });
            await owner.declineProposal({ params: proposal, body: { clientNote: MARKER } });
            return {};
        },
    },
};
