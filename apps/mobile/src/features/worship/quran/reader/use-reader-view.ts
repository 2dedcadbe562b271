import { useState } from 'react';
import { useDependencies } from '../../../../ports/dependencies';
import { useSetting } from '../../../../services/preferences';
import { getOutlinesPath } from '../mushaf/mushaf-paths';
import { READER_VIEWS, readerViewSetting, type ReaderView } from '../reader-settings';
import { useMushafScript } from '../use-editions';

export interface ViewSelection {
  view: ReaderView;
  availableViews: ReaderView[];
  selectView: (view: ReaderView) => void;
}

/** `initialView` replaces the saved view until the user selects one. */
export function useReaderView(initialView?: ReaderView): ViewSelection {
  const { bundledContent } = useDependencies();
  const [savedView, saveView] = useSetting(readerViewSetting);
  const [view, setView] = useState(initialView ?? savedView);
  const hasMushaf = bundledContent.hasFile(getOutlinesPath(useMushafScript()));
  const availableViews = READER_VIEWS.filter((name) => hasMushaf || name !== 'mushaf');
  return {
    view: availableViews.includes(view) ? view : 'translation',
    availableViews,
    selectView(selectedView) {
      setView(selectedView);
      saveView(selectedView);
    },
  };
}
