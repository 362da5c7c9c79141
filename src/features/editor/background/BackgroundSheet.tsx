import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Background } from '../../../domain/background';
import { useIsPro } from '../../../queries/useIsPro';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { OptionSheet, type OptionSheetProps } from '../style/OptionSheet';
import { PatternPanel } from './PatternPanel';
import type { BackgroundPanelProps } from './panelProps';
import { PhotoPanel } from './PhotoPanel';
import { SolidPanel } from './SolidPanel';

const PANELS = { solid: SolidPanel, pattern: PatternPanel, photo: PhotoPanel };

export function BackgroundSheet(props: OptionSheetProps & BackgroundPanelProps) {
  const { background, onChange, ...sheetProps } = props;
  const { t } = useTranslation();
  return (
    <OptionSheet {...sheetProps} title={t('editor.background')}>
      <BackgroundPanels background={background} onChange={onChange} />
    </OptionSheet>
  );
}

function BackgroundPanels(props: BackgroundPanelProps) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const [kind, setKind] = useState(props.background.kind);
  const Panel = PANELS[kind];
  return (
    <>
      <SegmentedControl<Background['kind']>
        options={[
          { value: 'solid', label: t('style.backgroundKinds.solid') },
          { value: 'pattern', label: t('style.backgroundKinds.pattern') },
          { value: 'photo', label: t('style.backgroundKinds.photo'), isLocked: !isPro },
        ]}
        value={kind}
        onChange={setKind}
      />
      <Panel {...props} />
    </>
  );
}
