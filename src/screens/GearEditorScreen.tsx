import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { AnchorEditor } from '../features/boats/AnchorEditor';
import { BoatGone } from '../features/boats/BoatGone';
import { MarkEditor } from '../features/boats/MarkEditor';
import { RodeEditor } from '../features/boats/RodeEditor';
import { useBoatFile } from '../hooks/useFleet';
import { useNewId } from '../hooks/useNewId';
import type { EditorRoutes } from '../navigation/routes/planning';

const EDITORS = { anchors: AnchorEditor, rodes: RodeEditor, marks: MarkEditor };

export function GearEditorScreen({ navigation, route }: NativeStackScreenProps<EditorRoutes, 'GearEditor'>) {
  const newId = useNewId();
  const { boatId, kind, id = newId } = route.params;
  const file = useBoatFile(boatId);
  const Editor = EDITORS[kind];
  return file ? <Editor file={file} id={id} /> : <BoatGone onBack={() => navigation.popToTop()} />;
}
