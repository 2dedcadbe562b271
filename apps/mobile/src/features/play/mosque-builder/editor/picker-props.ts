import type { Dispatch } from 'react';
import type { EditorAction, ToolSelection } from './editor-reducer';

export interface PickerProps {
  selection: ToolSelection;
  dispatch: Dispatch<EditorAction>;
  /** True on a short screen, where each picker is one touch target tall. */
  isCompact: boolean;
}
