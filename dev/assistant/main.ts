import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { crisisDetector } from '@leeward/core/assistant/crisis/detector';
import { hasPlainStatement } from '@leeward/core/assistant/crisis/statements';
import { type IWeights, scorer } from '@leeward/core/assistant/reading/weights';
import { topicChooser } from '@leeward/core/assistant/topics/chooser';
import { program } from 'commander';

import { crisisExamples, topicExamples } from './examples';
import { fingerprint, fitCrisis, fitTopics, FLAGGED_KINDS, readForCrisis, readForTopic } from './fitting';
import { crossValidate } from './validation';
import fitted from '../../core/src/assistant/crisis/weights.json';
import { ROOT } from '../checkout';

const FEATURES_SHOWN = 12;

function save(folder: string, table: { fittedTo: string; weights: object }): void {
    writeFileSync(join(ROOT, 'core/src/assistant', folder, 'weights.json'), `${JSON.stringify(table, null, 1)}\n`);
}

program
    .command('fit')
    .description('Fit the weights to the examples')
    .action(() => {
        const crisis = crisisExamples().map(readForCrisis);
        save('crisis', { fittedTo: fingerprint(crisis), weights: fitCrisis(crisis) });
        const topics = topicExamples().map(readForTopic);
        save('topics', { fittedTo: fingerprint(topics), weights: fitTopics(topics) });
    });

program
    .command('validate')
    .description('Judge each batch of examples by weights that were fitted without it')
    .action(() => {
        const crisis = crossValidate(crisisExamples().map(readForCrisis), (others) => {
            const isFlagged = crisisDetector(fitCrisis(others));
            return ({ text, label }) => isFlagged(text) === FLAGGED_KINDS.includes(label);
        });
        console.table(crisis);
        const topics = crossValidate(topicExamples().map(readForTopic), (others) => {
            const topicOf = topicChooser(fitTopics(others));
            return ({ text, label }) => (topicOf(text) ?? 'none') === label;
        });
        console.table(topics);
    });

program
    .command('explain <message>')
    .description('Show why a message is flagged, or is not')
    .action((text: string) => {
        const weights: IWeights = fitted.weights;
        console.log(hasPlainStatement(text) ? 'A phrase rule matches.' : 'No phrase rule matches.');
        for (const features of readForCrisis({ text, label: '', batch: '' }).passages) {
            const weighed = features.map((feature) => ({ feature, weight: weights.features[feature] ?? 0 }));
            console.log(`A passage scores ${scorer(weights)(features).toFixed(1)}:`);
            console.table(weighed.sort((a, b) => Math.abs(b.weight) - Math.abs(a.weight)).slice(0, FEATURES_SHOWN));
        }
    });

program.parse();
