import { book, feb } from '../../../support/scheduling';
import { type IRouteCase, type TRouteCases } from '../routeCase';

const aboutToStart: IRouteCase = {
    allowed: ['owner', 'provider'],
    async arrange({ clinic, owner }) {
        const { id } = await book(owner, feb(8));
        await clinic.setClock(feb(8, '08:55'));
        return { params: { id } };
    },
};

export const cases: TRouteCases = { joinSession: aboutToStart, getCall: aboutToStart };
