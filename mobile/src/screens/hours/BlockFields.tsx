import { withNextBlock } from '@leeward/core/scheduling/hourEdits';
import { blockSchema, MAX_BLOCKS_PER_DAY, type TBlock } from '@leeward/core/scheduling/hours';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, cn, IconButton, useRoom, useValidationMessage } from '@/components/ui';
import { TimeField } from '@/components/ui/TimeField';

import { useHoursText } from './useHoursText';

interface IBlockFieldsProps {
    blocks: TBlock[];
    onChange: (blocks: TBlock[]) => void;
}

export function areValidBlocks(blocks: TBlock[]): boolean {
    return blocks.every((block) => blockSchema.safeParse(block).success);
}

export function BlockFields({ blocks, onChange }: IBlockFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { spellTime, spellBlock } = useHoursText();
    const messageOf = useValidationMessage();
    const { isCramped } = useRoom();
    const fieldWidth = isCramped ? 'w-full' : 'flex-1';
    const change = (index: number, changes: Partial<TBlock>): void =>
        onChange(blocks.map((block, at) => (at === index ? { ...block, ...changes } : block)));

    return (
        <>
            {blocks.map((block, index) => (
                <View
                    key={index}
                    className={cn(
                        'flex-row items-start gap-1',
                        isCramped && 'items-center border-b border-separator pb-4',
                    )}
                >
                    <View className="flex-1 flex-row flex-wrap gap-2">
                        <TimeField
                            label={t('hours.from')}
                            value={block.startMinute}
                            spell={spellTime}
                            onChange={(startMinute) => change(index, { startMinute })}
                            className={fieldWidth}
                        />
                        <TimeField
                            isEnd
                            label={t('hours.until')}
                            value={block.endMinute}
                            spell={spellTime}
                            error={messageOf(blockSchema.safeParse(block).error?.issues[0])}
                            onChange={(endMinute) => change(index, { endMinute })}
                            className={fieldWidth}
                        />
                    </View>
                    <IconButton
                        icon={Trash}
                        color="muted"
                        label={t('hours.remove', { what: spellBlock(block) })}
                        onPress={() => onChange(blocks.filter((_, at) => at !== index))}
                        className="mt-7"
                    />
                </View>
            ))}
            {blocks.length < MAX_BLOCKS_PER_DAY && (
                <Button
                    variant="soft"
                    size="sm"
                    icon={Plus}
                    label={t('hours.add')}
                    onPress={() => onChange(withNextBlock(blocks))}
                    className="self-start"
                />
            )}
        </>
    );
}
