/** A phone's input scrolls to its selection by itself. */
export const useCaretInView: (inputId: string, caret: number | undefined) => void = () => undefined;
