import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { gap, radius } from '@/src/constants/metrics';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { findExercise } from '@/src/domain/catalogue';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';
import { shareFile } from '@/src/platform/files';
import { PICTURES_ARE_DOWNLOADED, pngOf } from '@/src/platform/pictures';

import { PICTURE } from './Picture';

/** What the sheet needs beside the picture, so that on a small phone the switch is seen without scrolling. */
const SHEET_HEIGHT_BESIDES = 290;
const SMALLEST_WIDTH = 220;

/** The name of a piece or an exercise, or undefined for a piece whose title is left out. */
export type SharedName = (id: string) => string | undefined;

interface SharePictureProps {
    /** Without its extension. It must not hold a title. */
    fileName: string;
    /** The pieces and exercises that the picture names. */
    itemIds: readonly string[];
    /** The picture's content, and its text equivalent. */
    draw(nameOf: SharedName): { drawing: ReactNode; words: string };
}

function PictureSheet({ fileName, itemIds, draw, onClose }: SharePictureProps & { onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const { outline } = usePalette();
    const screen = useWindowDimensions();
    const userId = useAccountState((state) => selectProfile(state).id);
    const itemName = useItemName();
    const [withTitles, setWithTitles] = useState(true);
    const [run, busy] = useTask();
    const picture = useRef<Svg>(null);
    const frame = useRef<View>(null);

    const { drawing, words } = draw((id) => (withTitles || findExercise(id) ? itemName(id) : undefined));
    const aspect = PICTURE.width / PICTURE.height;
    const room = Math.min(screen.width - 2 * gap.large, (screen.height - SHEET_HEIGHT_BESIDES) * aspect);
    // A multiple of four has a whole height, so the picture fills its pixels.
    const width = Math.floor(Math.min(PICTURE.width, Math.max(SMALLEST_WIDTH, room)) / 4) * 4;

    async function send(): Promise<void> {
        if (!picture.current || !frame.current) return;
        const bytes = await pngOf(picture.current, frame.current);
        await shareFile(userId, { name: `${fileName}.png`, format: 'png', bytes });
    }

    const button = (
        <ActionButton
            icon={PICTURES_ARE_DOWNLOADED ? 'download' : 'share-square-o'}
            label={t(PICTURES_ARE_DOWNLOADED ? 'milestones.share.download' : 'milestones.share.send')}
            busy={busy}
            onPress={() => run(send)}
        />
    );
    return (
        <Sheet title={t('milestones.share.title')} onClose={onClose} footer={button}>
            <View
                ref={frame}
                accessible
                role="img"
                aria-label={t('milestones.share.picture', { words })}
                testID="picture"
                style={[styles.frame, { borderColor: outline }]}
            >
                <Svg
                    ref={picture}
                    width={width}
                    height={width / aspect}
                    viewBox={`0 0 ${PICTURE.width} ${PICTURE.height}`}
                >
                    {drawing}
                </Svg>
            </View>
            {itemIds.some((id) => !findExercise(id)) && (
                <RowGroup>
                    <SwitchRow title={t('milestones.share.titles')} on={withTitles} onChange={setWithTitles} />
                </RowGroup>
            )}
            <AppText variant="detail" centered>
                {t('milestones.share.privacy')}
            </AppText>
        </Sheet>
    );
}

/** A button that shows a picture, and then offers to send exactly that. */
export function SharePicture(props: SharePictureProps): ReactElement {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    return (
        <>
            <ActionButton icon="share-square-o" label={t('milestones.share.open')} onPress={() => setOpen(true)} />
            {open && <PictureSheet {...props} onClose={() => setOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', borderRadius: radius.panel, borderWidth: 1, overflow: 'hidden' },
});
