import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { createNativeReportAdapters } from '.';
import { createNodeFileSystem } from '../../../../test/adapters/createNodeFileSystem';
import { installPhoneTimers } from '../../../../test/support/installPhoneTimers';
import { createRootDirectory } from '../../../../test/support/openTestServices';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');

let adapters, directory, libraryPath;

function printPdf(html) {
  return adapters.pdfPrinter.printPdf(html, `${directory}/${html}.pdf`);
}

beforeEach(() => {
  directory = createRootDirectory();
  libraryPath = `${directory}/PDF_library.pdf`;
  adapters = createNativeReportAdapters({
    files: createNodeFileSystem(directory),
  });
  // Follows PdfConverter.kt.
  let isConverting = false;
  generatePDF.mockReset().mockImplementation(async ({ html }) => {
    if (isConverting) {
      throw new Error('Another PDF conversion is currently in progress');
    }
    isConverting = true;
    await new Promise(resolve => setTimeout(resolve, 0));
    writeFileSync(libraryPath, html);
    isConverting = false;
    return { filePath: libraryPath, numberOfPages: '1', base64: '' };
  });
});

afterEach(() => jest.restoreAllMocks());

it('prints on white A4, outside external storage, and moves the file to targetPath', async () => {
  await printPdf('first');
  const [options] = generatePDF.mock.calls[0];
  expect(options).toMatchObject({
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
  });
  expect(options).not.toHaveProperty('directory');
  expect(readFileSync(`${directory}/first.pdf`, 'utf8')).toBe('first');
  expect(existsSync(libraryPath)).toBe(false);
});

it('queues a call that is made during a conversion', async () => {
  await Promise.all([printPdf('first'), printPdf('second')]);
  expect(readFileSync(`${directory}/second.pdf`, 'utf8')).toBe('second');
});

it('rejects when the library resolves without a file, as iOS does after a failed write', async () => {
  generatePDF.mockResolvedValueOnce({ filePath: libraryPath });
  await expect(printPdf('first')).rejects.toThrow('without writing');
});

it('times out a conversion that never settles, without counting a suspension, and then accepts another', async () => {
  const { runFrames, suspendApp } = installPhoneTimers();
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const onError = jest.fn();
  printPdf('first').catch(({ message }) => onError(message));
  await runFrames(0);
  suspendApp(600_000);
  await runFrames(50_000);
  expect(onError).not.toHaveBeenCalled();
  await runFrames(10_000);
  expect(onError).toHaveBeenCalledWith('generatePDF exceeded 60000 ms');
  setTimeout.mockRestore();
  clearTimeout.mockRestore();
  await printPdf('second');
  expect(existsSync(`${directory}/second.pdf`)).toBe(true);
});
