/** Lists text that is clipped, overflows or breaks inside a word, and small targets. Runs in the page, so stands alone. */
export function findLayoutFaults(): string[] {
    const SMALLEST_TARGET = 44;
    const SLACK = 1.5;
    const CONTROLS = 'button, a, input, select, [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const front = [...document.querySelectorAll('dialog:modal')].at(-1) ?? document.body;
    const faults = new Set<string>();

    const isShown = (element: Element): boolean =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        element.getBoundingClientRect().width > SLACK;

    const rangeOf = (node: Node, start: number, length: number): Range => {
        const range = document.createRange();
        range.setStart(node, start);
        range.setEnd(node, start + length);
        return range;
    };

    const faultOf = (word: Range, owner: Element): string | undefined => {
        const box = word.getBoundingClientRect();
        const middle = box.top + box.height / 2;
        let isScrolled = false;
        for (let frame: Element | null = owner; frame; frame = frame.parentElement) {
            const { overflowX, overflowY, position } = getComputedStyle(frame);
            const edge = frame.getBoundingClientRect();
            if (overflowX === 'auto' || edge.width <= SLACK) break;
            isScrolled ||= overflowY === 'auto';
            if (box.left < edge.left - SLACK || box.right > edge.right + SLACK) return 'overflows';
            if (!isScrolled && overflowY !== 'visible' && (middle < edge.top || middle > edge.bottom)) return 'clipped';
            if (position === 'absolute' || position === 'fixed') break;
        }
        return new Set([...word.getClientRects()].map(({ top }) => top)).size > 1 ? 'breaks' : undefined;
    };

    const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
        const { parentElement: owner, nodeValue: text } = node;
        if (!owner || !text || !isShown(owner)) continue;
        for (const { 0: word, index } of text.matchAll(/[\p{L}\p{N}]+/gu)) {
            const fault = faultOf(rangeOf(node, index, word.length), owner);
            if (!fault) continue;
            const isMeant = getComputedStyle(owner).textOverflow === 'ellipsis';
            faults.add(`${isMeant ? 'ends in an ellipsis' : fault} at “${word}”: ${text.slice(0, 60)}`);
            break;
        }
    }

    for (const control of front.querySelectorAll<HTMLElement>(CONTROLS)) {
        const { offsetWidth: width, offsetHeight: height } = control;
        if (isShown(control) && Math.min(width, height) < SMALLEST_TARGET)
            faults.add(`target of ${width}×${height}: ${control.ariaLabel ?? control.innerText}`);
    }
    return [...faults];
}
