import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportChoice, PreparedExport } from '@/src/db/transfer/exportData';
import { Cancelled, type Watcher } from '@/src/db/transfer/pacing';
import { Banner } from '@/src/modules/core/components/Banner';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Question } from '@/src/modules/core/components/Question';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { shareFile } from '@/src/platform/files';

import { Working } from './Working';

const FORMATS = [
    { format: 'csv', icon: 'table' },
    { format: 'json', icon: 'archive' },
] as const;

interface ExportRowsProps {
    title: string;
    owner: { userId: string; username: string };
    prepare(choice: ExportChoice, watcher: Watcher): Promise<PreparedExport>;
    /** False once the log has left the device, when nothing would ever clear a cached file. */
    isStillHere(): boolean;
}

export function ExportRows({
    title,
    owner: { userId, username },
    prepare,
    isStillHere,
}: ExportRowsProps): ReactElement {
    const { t } = useTranslation();
    const [run, busy] = useTask();
    const [withNotes, setWithNotes] = useState(true);
    const [working, setWorking] = useState<{ share: number; control: AbortController }>();
    const [partial, setPartial] = useState<PreparedExport>();
    const [made, setMade] = useState<{ message: string; whole: boolean }>();

    async function share({ file, missing }: PreparedExport): Promise<void> {
        if (!isStillHere()) return;
        await shareFile(userId, file);
        const gaps = missing.map((gap) => t(`dataExport.missing.${gap}`));
        setMade({
            message: [t('dataExport.done', { name: file.name }), ...gaps].join(' '),
            whole: gaps.length === 0,
        });
    }

    async function start(format: ExportChoice['format']): Promise<void> {
        const control = new AbortController();
        const onProgress = (done: number): void => setWorking({ share: done, control });
        onProgress(0);
        setMade(undefined);
        const prepared = await prepare({ format, withNotes, username }, { signal: control.signal, onProgress })
            .catch((error: unknown) => (error instanceof Cancelled ? undefined : Promise.reject(error)))
            .finally(() => setWorking(undefined));
        if (!prepared || control.signal.aborted) return;
        if (prepared.missing.includes('history')) setPartial(prepared);
        else await share(prepared);
    }

    return (
        <>
            <RowGroup title={title}>
                <SwitchRow
                    icon="lock"
                    title={t('dataExport.withNotes')}
                    detail={t('dataExport.withNotesDetail')}
                    on={withNotes}
                    disabled={busy}
                    onChange={setWithNotes}
                />
                {FORMATS.map(({ format, icon }) => (
                    <ListRow
                        key={format}
                        icon={icon}
                        title={t(`dataExport.${format}.title`)}
                        detail={t(`dataExport.${format}.detail`)}
                        trailing={<Glyph name="download" tone="accent" />}
                        disabled={busy}
                        onPress={() => run(() => start(format))}
                    />
                ))}
            </RowGroup>
            {working && (
                <Working
                    message={t('dataExport.working')}
                    share={working.share}
                    onCancel={() => working.control.abort()}
                />
            )}
            {made && (
                <Banner
                    icon={made.whole ? 'check-circle' : 'info-circle'}
                    tone={made.whole ? 'good' : 'plain'}
                    message={made.message}
                />
            )}
            {partial && (
                <Question
                    title={t('dataExport.partial.title')}
                    message={t('dataExport.partial.message')}
                    answers={[
                        {
                            label: t('dataExport.partial.confirm'),
                            look: 'outline',
                            onPress: () => run(() => share(partial)),
                        },
                    ]}
                    onClose={() => setPartial(undefined)}
                />
            )}
        </>
    );
}
