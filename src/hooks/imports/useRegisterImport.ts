import { useEffect, useEffectEvent } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import {
  proposeMapping,
  type ColumnMapping,
} from '../../domain/imports/columnMapping';
import type { RegisterFile } from '../../domain/imports/sheet';
import type { TaskControls } from '../../domain/tasks/task';
import type { RouteParameters } from '../../navigation/routes';
import { importRegister } from '../../usecases/imports/importRegister';
import {
  openRegisterFile,
  pickRegisterFile,
} from '../../usecases/imports/openRegister';
import {
  previewImport,
  type ImportPreview,
  type ImportRequest,
} from '../../usecases/imports/previewImport';
import { useTaskRunner } from '../tasks/useTaskRunner';

/** The three tasks of an import. Each change of the file or its mapping starts a new preview. */
export function useRegisterImport({
  recordType,
  file: givenFile,
}: RouteParameters['Import'] = {}) {
  const services = useServices();
  const context = useFormatContext();
  const openTask = useTaskRunner(
    'openRegister',
    (controls: TaskControls, source: typeof givenFile) =>
      source
        ? openRegisterFile(services, source, controls)
        : pickRegisterFile(services, controls),
    { reloadsQueries: false },
  );
  const previewTask = useTaskRunner(
    'previewImport',
    (controls: TaskControls, request: ImportRequest) =>
      previewImport(services, request, controls),
    { reloadsQueries: false },
  );
  const importTask = useTaskRunner(
    'importRegister',
    (controls: TaskControls, preview: ImportPreview) =>
      importRegister(services, preview, controls),
  );

  function startPreview(file: RegisterFile, mapping: ColumnMapping) {
    openTask.clearOutcome();
    importTask.clearOutcome();
    previewTask.discard();
    previewTask.start({ file, mapping, context });
  }

  /** Without source, the user picks the file. */
  function openFile(source?: typeof givenFile) {
    openTask.start(source, file => {
      if (file) {
        startPreview(file, proposeMapping(file.sheets, { type: recordType }));
      }
    });
  }

  const openGivenFile = useEffectEvent(openFile);
  useEffect(() => {
    if (givenFile) {
      openGivenFile(givenFile);
    }
  }, [givenFile]);

  return { openTask, previewTask, importTask, openFile, startPreview };
}
