import { Stack, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLiveQuery } from '../../../../database/use-live-query';
import {
  Button,
  Column,
  DiscardGuard,
  IconButton,
  LoadingState,
  Notice,
  Row,
  Screen,
} from '../../../../ui';
import { useIsCompact } from '../../common';
import { isPlaced } from '../city-plan';
import type { MosqueDesign } from '../collections';
import { EMPTY_GRID } from '../mosque-grid';
import { TEMPLATES } from '../templates';
import { useMosqueRepository } from '../use-mosque-repository';
import { EditorCanvas } from './editor-canvas';
import { EditorSheet } from './editor-sheet';
import { PartHint } from './part-hint';
import { ToolPanel } from './tool-panel';
import { useMosqueEditor } from './use-mosque-editor';

interface EditorProps {
  initialDesign: MosqueDesign;
  isInCity: boolean;
}

function Editor({ initialDesign, isInCity }: EditorProps): ReactNode {
  const { t } = useTranslation(['play/mosque-builder', 'common']);
  const editor = useMosqueEditor(initialDesign, isInCity);
  const { state, dispatch, autosave } = editor;
  const isCompact = useIsCompact();
  return (
    <Screen
      title={editor.displayName}
      layout="bare"
      headerAction={
        <IconButton
          icon={Pencil}
          label={t('name.rename')}
          onPress={() => editor.setSheetName('rename')}
        />
      }
    >
      {/* On iOS a stroke from left to right would otherwise swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Column gap="none" fills>
        <EditorCanvas grid={state.grid} dispatch={dispatch} />
        <PartHint mode={state.selection.mode} grid={state.grid} />
      </Column>
      <View style={styles.controls(isCompact)}>
        <ToolPanel selection={state.selection} dispatch={dispatch} isCompact={isCompact} />
        {autosave.hasFailed && <Notice tone="danger" message={t('editor.saveFailed')} />}
        <Row gap="sm">
          <IconButton
            icon={Undo}
            label={t('editor.undo')}
            variant="secondary"
            isDirectional
            isDisabled={state.undoStack.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <IconButton
            icon={Redo}
            label={t('editor.redo')}
            variant="secondary"
            isDirectional
            isDisabled={state.redoStack.length === 0}
            onPress={() => dispatch({ type: 'redo' })}
          />
          <Column fills>
            {autosave.hasFailed ? (
              <Button label={t('common:retry')} onPress={autosave.retrySave} />
            ) : (
              <Button label={t('editor.finish')} onPress={editor.finishMosque} />
            )}
          </Column>
        </Row>
      </View>
      <EditorSheet editor={editor} />
      <DiscardGuard
        texts={t(autosave.hasFailed ? 'discard' : 'incomplete', { returnObjects: true })}
        hasDraft={autosave.hasFailed || editor.hasIncompleteEdits}
      />
    </Screen>
  );
}

/** An unknown `mosqueId` starts a new mosque, from `templateId` or from an empty grid. */
export function EditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { mosqueId, templateId } = useLocalSearchParams<{
    mosqueId: string;
    templateId?: string;
  }>();
  const mosque = useLiveQuery(useMosqueRepository().queryMosque(mosqueId));

  if (mosque === undefined) {
    return (
      <Screen title="">
        <LoadingState message={t('loading')} />
      </Screen>
    );
  }
  const grid = TEMPLATES.find(({ id }) => id === templateId)?.grid ?? EMPTY_GRID;
  return (
    <Editor
      key={mosqueId}
      initialDesign={mosque ?? { id: mosqueId, name: '', grid }}
      isInCity={mosque !== null && isPlaced(mosque)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: (isCompact: boolean) => ({
    gap: isCompact ? theme.spacing.xs : theme.spacing.md,
    padding: isCompact ? theme.spacing.sm : theme.spacing.lg,
  }),
}));
