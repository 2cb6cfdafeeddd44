import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { createDriver, type IDictationDriver } from '@/dictation/driver';
import { english } from '@/dictation/languages/english';
import { spanish } from '@/dictation/languages/spanish';
import type { IDictationState } from '@/dictation/machine';
import type { IRange } from '@/dictation/ranges';
import { speech } from '@ports/speech';

// An input also reports a selection when the app changes its text. This soon after, that is not the user.
const ECHO_MS = 150;

export interface IDictationOptions {
    value: string;
    onChangeText: (text: string) => void;
    maxLength: number;
}

interface IDictation {
    driver: IDictationDriver;
    start: () => void;
    input: Pick<TextInputProps, 'selection' | 'onChangeText' | 'onSelectionChange'>;
}

/** Ties a controlled input to a dictation of its own. */
export function useDictation({ value, onChangeText, maxLength }: IDictationOptions): IDictation {
    const { i18n } = useTranslation();
    const [driver] = useState(() => createDriver(speech, value));
    // Set only after spoken words: a selection that is controlled during typing fights the keyboard.
    const [caret, setCaret] = useState<IRange>();
    const spokenAt = useRef(-Infinity);
    // The current `value`, then the texts given to the owner that may yet come back as it.
    const reported = useRef([value]);

    const report = (text: string): void => {
        reported.current.push(text);
        onChangeText(text);
    };

    const onStateChange = useEffectEvent(({ draft }: IDictationState) => {
        if (draft.text === reported.current.at(-1)) return;
        spokenAt.current = performance.now();
        setCaret(draft.selection);
        report(draft.text);
    });
    useLayoutEffect(() => driver.state.subscribe((state) => onStateChange(state)), [driver]);

    useLayoutEffect(() => {
        const index = reported.current.lastIndexOf(value);
        reported.current = index === -1 ? [value] : reported.current.slice(index);
        if (index === -1) driver.send({ type: 'replaced', text: value });
    }, [driver, value]);

    const language = i18n.language === 'es' ? spanish : english;
    const start = useCallback(() => {
        // An owner that turned a change down has kept its old value, and no effect has noticed.
        const [shown = ''] = reported.current;
        reported.current = [shown];
        if (driver.state.getState().draft.text !== shown) driver.send({ type: 'replaced', text: shown });
        driver.send({ type: 'started', rules: { language, maxLength } });
    }, [driver, language, maxLength]);

    return {
        driver,
        start,
        input: {
            selection: caret && caret.end <= value.length ? caret : undefined,
            onChangeText(text) {
                setCaret(undefined);
                report(text);
                driver.send({ type: 'typed', text });
            },
            onSelectionChange({ nativeEvent: { selection } }) {
                if (performance.now() - spokenAt.current < ECHO_MS) return;
                setCaret(undefined);
                driver.send({ type: 'selected', selection });
            },
        },
    };
}
