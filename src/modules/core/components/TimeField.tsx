import type { ReactElement } from 'react';

import { PickerField } from './PickerField';
import { type TimeChoice, TimeChooser } from './TimeChooser';
import { clockText } from '../utils/clockText';

export function TimeField(choice: TimeChoice): ReactElement {
    return (
        <TimeChooser {...choice}>
            {(open) => (
                <PickerField label={choice.label} value={clockText(choice.value)} icon="clock-o" onPress={open} />
            )}
        </TimeChooser>
    );
}
