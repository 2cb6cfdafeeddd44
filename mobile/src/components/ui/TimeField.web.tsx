import { SLOT_STEP_MINUTES } from '@leeward/core/scheduling/policy';
import { MINUTES_PER_DAY } from '@leeward/core/time/units';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';

import { Field, FieldEdge } from './Field';
import { Icon } from './Icon';
import type { ITimeFieldProps } from './timeFieldProps';

const STARTS = Array.from({ length: MINUTES_PER_DAY / SLOT_STEP_MINUTES }, (_, step) => step * SLOT_STEP_MINUTES);
const ENDS = STARTS.map((minute) => minute + SLOT_STEP_MINUTES);

/** A list, because a browser's time input accepts any minute and has no end of the day. */
export function TimeField({ value, onChange, spell, isEnd, ...field }: ITimeFieldProps): ReactElement {
    const notesId = useId();
    const isInvalid = !!field.error;
    return (
        <Field {...field} notesId={notesId}>
            <View>
                <FieldEdge isInvalid={isInvalid} />
                <select
                    aria-label={field.label}
                    aria-invalid={isInvalid}
                    aria-describedby={isInvalid ? notesId : undefined}
                    value={value}
                    onChange={({ target }) => onChange(Number(target.value))}
                    className="relative min-h-12 w-full cursor-pointer appearance-none rounded-tile bg-transparent py-2.5 pr-9 pl-3.5 font-sans text-[1rem] text-foreground"
                >
                    {(isEnd ? ENDS : STARTS).map((minute) => (
                        <option key={minute} value={minute} className="bg-field">
                            {spell(minute)}
                        </option>
                    ))}
                </select>
                <Icon
                    icon={Clock}
                    color="muted"
                    className="pointer-events-none absolute inset-y-0 right-3 justify-center"
                />
            </View>
        </Field>
    );
}
