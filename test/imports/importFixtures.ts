import { writeFileSync } from 'node:fs';
import { proposeMapping } from '../../src/domain/imports/columnMapping';
import { createI18n } from '../../src/i18n/createI18n';
import { parseRegisterFile } from '../../src/services/imports/parseRegisterFile';
import { importRegister } from '../../src/usecases/imports/importRegister';
import { openRegisterFile } from '../../src/usecases/imports/openRegister';
import { previewImport } from '../../src/usecases/imports/previewImport';

export const FORMAT_CONTEXT = {
  t: createI18n('en').t,
  language: 'en',
  girthUnit: 'cm',
  coordinateFormat: 'decimalDegrees',
};

/** Returns the value of the result, or its error code. content is bytes or lines of text. */
export async function parseContent(type, content) {
  const bytes = Buffer.from(
    Array.isArray(content) ? content.join('\n') : content,
  );
  const result = await parseRegisterFile(
    'register',
    new Uint8Array(bytes),
    type,
  );
  return result.ok ? result.value : result.errorCode;
}

export async function previewContent(
  services,
  content,
  changeMapping = mapping => mapping,
) {
  const path = `${services.rootDirectory}/register`;
  writeFileSync(path, Array.isArray(content) ? content.join('\n') : content);
  const file = await openRegisterFile(services, { fileName: '', path }, {});
  const mapping = changeMapping(proposeMapping(file.sheets, {}));
  return previewImport(
    services,
    { file, mapping, context: FORMAT_CONTEXT },
    {},
  );
}

export async function importContent(services, content, changeMapping) {
  const preview = await previewContent(services, content, changeMapping);
  return { ...preview, undoId: await importRegister(services, preview, {}) };
}
