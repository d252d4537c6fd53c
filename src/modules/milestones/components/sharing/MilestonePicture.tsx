import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOwn, type Moment } from '@/src/domain/milestones/moments';
import { dateText } from '@/src/modules/core/utils/formatting';
import { milestoneName, tierText } from '@/src/modules/shared/badges/badgeWording';
import { lookOf } from '@/src/modules/shared/badges/looks';

import { Capitals, Ground, PICTURE, PlacedBadge, Words } from './Picture';
import { type SharedName, SharePicture } from './SharePicture';
import { fitText } from '../../utils/fitText';

const BADGE_Y = 146;
const TEXT_WIDTH = PICTURE.width - 2 * PICTURE.margin;
const TEXT_MIDDLE = 330;

interface MilestonePictureProps {
    moment: Moment;
    name: string;
    /** The line under the name. */
    detail: string;
}

function MilestonePicture({ moment, name, detail }: MilestonePictureProps): ReactElement {
    const size = fitText(name, 28, TEXT_WIDTH, 3).length > 2 ? 19 : 28;
    const lines = fitText(name, size, TEXT_WIDTH, 3);
    const leading = size * 1.2;
    const top = TEXT_MIDDLE - (lines.length * leading) / 2;
    return (
        <Ground glow={{ x: PICTURE.middle, y: BADGE_Y, colour: lookOf(moment).metal.mid }}>
            <PlacedBadge x={PICTURE.middle} y={BADGE_Y} badge={moment} size={200} />
            <Capitals y={top - 10} tone="accent">
                {isOwn(moment) ? '' : tierText(moment)}
            </Capitals>
            {lines.map((line, index) => (
                <Words key={index} y={top + size * 0.9 + index * leading} size={size} weight="heavy">
                    {line}
                </Words>
            ))}
            <Words y={top + lines.length * leading + 20} size={14} weight="regular" tone="softInk">
                {detail}
            </Words>
        </Ground>
    );
}

export function ShareMilestone({ moment }: { moment: Moment }): ReactElement {
    const { t } = useTranslation();

    function draw(nameOf: SharedName): { drawing: ReactElement; words: string } {
        const name = milestoneName(moment, (id) => nameOf(id) ?? t('milestones.share.hiddenTitle'));
        const piece = isOwn(moment) && moment.exerciseId && nameOf(moment.exerciseId);
        const detail = [...(piece ? fitText(piece, 14, TEXT_WIDTH - 100) : []), dateText(moment.date)].join(' · ');
        return {
            drawing: <MilestonePicture moment={moment} name={name} detail={detail} />,
            words: `${name}, ${detail}`,
        };
    }

    return (
        <SharePicture
            fileName={`drum-milestone-${moment.date}`}
            itemIds={moment.exerciseId ? [moment.exerciseId] : []}
            draw={draw}
        />
    );
}
