import escape from 'escape-html';

import { type IBlock, type IReader, type ISection } from './section';

const STYLE = `
:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere; }
article { border-top: 1px solid GrayText; }
dl { display: grid; grid-template-columns: 1fr 1fr; gap: 0.25rem 1rem; }
dd, p { margin-left: 0; white-space: pre-wrap; }
img { max-width: 100%; }`;

const element = (tag: string, text: string | undefined): string =>
    text ? `<${tag} dir="auto">${escape(text)}</${tag}>` : '';

function article({ heading, facts = [], text, imageFile }: IBlock): string {
    const list = facts.map(([label, value]) => (value ? element('dt', label) + element('dd', value) : '')).join('');
    const image = imageFile ? `<img src="${escape(imageFile)}" alt="${escape(heading ?? '')}">` : '';
    return `<article>${element('h3', heading)}${list && `<dl>${list}</dl>`}${element('p', text)}${image}</article>`;
}

export function renderPage({ user, say, when }: IReader, sections: ISection[], madeAt: string): string {
    return [
        `<!doctype html><html lang="${user.language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width">`,
        `${element('title', say('title'))}<style>${STYLE}</style>`,
        element('h1', say('title')),
        element('p', say('intro', { time: when(madeAt) })),
        ...sections
            .filter(({ blocks }) => blocks.length > 0)
            .flatMap(({ name, blocks }) => [element('h2', say(name)), ...blocks.map(article)]),
    ].join('\n');
}
