import {PreviewBrowser} from '../../../dev/automation/PreviewBrowser';

/** Starts the preview for this test file, and fails a test whose page threw. */
export function setUpPreviewBrowser(): () => PreviewBrowser {
  let preview: PreviewBrowser;
  beforeAll(async () => {
    preview = await PreviewBrowser.start();
  });
  afterEach(() => {
    expect(preview.pageErrors.splice(0)).toEqual([]);
  });
  afterAll(() => preview.stop());
  return () => preview;
}
