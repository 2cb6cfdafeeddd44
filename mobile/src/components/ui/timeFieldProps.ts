export interface ITimeFieldProps {
    label: string;
    /** Minutes after midnight, on a quarter hour. */
    value: number;
    onChange: (minute: number) => void;
    spell: (minute: number) => string;
    /** Midnight then closes the day (1440) instead of opening it (0). */
    isEnd?: boolean;
    error?: string;
    className?: string;
}
