/** Every decision of a dictation, as a pure function. Time reaches it as one `tick` a second. */
import type { TSpeechEvent, TSpeechFailure } from '@/ports/speech';

import { applySpeech, applyTyping, createDraft, type IDraft, type IDraftRules, select, settle } from './draft';
import type { IRange } from './ranges';
import { splitWords } from './words';

export const SILENCE_SECONDS = 30;
export const LAST_WORDS_SECONDS = 8;
const MAX_STUMBLES = 3;

type TPhase = 'asking' | 'opening' | 'listening' | 'finishing';
type TNotice = TSpeechFailure | 'silence' | 'limit';

/** A dictation under way. It lasts for any number of the recogniser's runs. */
interface IActivity {
    phase: TPhase;
    rules: IDraftRules;
    /** Counts up whenever the next run is due. */
    run: number;
    seconds: number;
    runSeconds: number;
    /** Since the last new word, or since Done. */
    quietSeconds: number;
    /** Runs in a row that failed, or ended as soon as they began. */
    stumbles: number;
    /** The text as it was before these words, or when the user last typed. */
    origin: IDraft;
}

export interface IDictationState {
    draft: IDraft;
    activity: IActivity | null;
    /** Why the last dictation stopped by itself. */
    notice: TNotice | null;
    /** What Undo or Redo would bring back. Typing clears it, so neither can take typed text away. */
    revert: { kind: 'undo' | 'redo'; draft: IDraft } | null;
}

type TActivityEvent =
    | Exclude<TSpeechEvent, { type: 'level' }>
    | { type: 'answered'; failure?: TSpeechFailure }
    | { type: 'tick' | 'done' | 'interrupted' };

export type TDictationEvent =
    | TActivityEvent
    | { type: 'started'; rules: IDraftRules }
    | { type: 'typed' | 'replaced'; text: string }
    | { type: 'selected'; selection: IRange }
    | { type: 'reverted' };

export function initialState(text: string): IDictationState {
    return { draft: createDraft(text), activity: null, notice: null, revert: null };
}

function stop(state: IDictationState, notice: TNotice | null = null): IDictationState {
    return { ...state, draft: settle(state.draft), activity: null, notice };
}

function hear(state: IDictationState, activity: IActivity, transcript: string): IDictationState {
    const words = splitWords(transcript);
    if (words.length === 0) return state;
    const draft = applySpeech(state.draft, words, activity.rules);
    const next: IDictationState =
        draft.text === state.draft.text
            ? { ...state, draft }
            : {
                  ...state,
                  draft,
                  activity: { ...activity, quietSeconds: 0, stumbles: 0 },
                  revert: { kind: 'undo', draft: activity.origin },
              };
    return draft.isFull ? stop(next, 'limit') : next;
}

function endRun(state: IDictationState, activity: IActivity, failure?: TSpeechFailure): IDictationState {
    // Recognisers report all sorts of errors on being stopped. Only a lost connection can have cost words.
    if (activity.phase === 'finishing') return stop(state, failure === 'network' ? failure : null);
    if (failure && failure !== 'busy' && failure !== 'deaf') return stop(state, failure);

    const endedAtOnce = activity.runSeconds < 2 && state.draft.passages.length === 0;
    const stumbles = failure || endedAtOnce ? activity.stumbles + 1 : 0;
    if (stumbles === MAX_STUMBLES) return stop(state, failure ?? 'deaf');
    return {
        ...state,
        draft: settle(state.draft),
        activity: { ...activity, run: activity.run + 1, runSeconds: 0, stumbles },
    };
}

function tick(state: IDictationState, activity: IActivity): IDictationState {
    const { phase, seconds, runSeconds } = activity;
    const quietSeconds = activity.quietSeconds + 1;
    if (phase === 'finishing' && quietSeconds >= LAST_WORDS_SECONDS) return stop(state);
    if (quietSeconds >= SILENCE_SECONDS) return stop(state, activity.stumbles > 0 ? 'deaf' : 'silence');
    return {
        ...state,
        activity: {
            ...activity,
            quietSeconds,
            runSeconds: runSeconds + 1,
            seconds: phase === 'listening' ? seconds + 1 : seconds,
        },
    };
}

function advance(state: IDictationState, activity: IActivity, event: TActivityEvent): IDictationState {
    const enter = (phase: TPhase): IDictationState => ({ ...state, activity: { ...activity, phase, quietSeconds: 0 } });
    switch (event.type) {
        case 'answered':
            if (activity.phase !== 'asking') return state;
            return event.failure ? stop(state, event.failure) : enter('opening');
        case 'opened':
            return activity.phase === 'opening' ? enter('listening') : state;
        case 'heard':
            return hear(state, activity, event.transcript);
        case 'ended':
            return endRun(state, activity, event.failure);
        case 'tick':
            return tick(state, activity);
        case 'done':
            if (activity.phase === 'finishing') return state;
            return activity.phase === 'listening' ? enter('finishing') : stop(state);
        case 'interrupted':
            return stop(state);
    }
}

export function transition(state: IDictationState, event: TDictationEvent): IDictationState {
    const { activity, draft, revert } = state;
    switch (event.type) {
        case 'started': {
            if (activity) return state;
            const counters = { run: 0, seconds: 0, runSeconds: 0, quietSeconds: 0, stumbles: 0 };
            const keptLength = draft.text.length - (draft.selection.end - draft.selection.start);
            if (keptLength >= event.rules.maxLength) return stop(state, 'limit');
            return {
                draft,
                notice: null,
                revert: null,
                activity: { phase: 'asking', rules: event.rules, origin: draft, ...counters },
            };
        }
        case 'typed': {
            const typed = applyTyping(draft, event.text);
            return {
                draft: typed,
                activity: activity && { ...activity, origin: settle(typed) },
                notice: null,
                revert: null,
            };
        }
        case 'replaced':
            return initialState(event.text);
        case 'selected':
            return { ...state, draft: select(draft, event.selection) };
        case 'reverted':
            if (!revert) return state;
            return {
                ...stop(state),
                draft: revert.draft,
                revert: { kind: revert.kind === 'undo' ? 'redo' : 'undo', draft: settle(draft) },
            };
        default:
            return activity ? advance(state, activity, event) : state;
    }
}
