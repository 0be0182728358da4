import type { TestServer } from './test-server';

type Files = Record<string, string | Buffer>;

export function formatSongbookFile(hymns: object[], songbook: object = { abbr: 'SB' }): Files {
  return { 'book.json': JSON.stringify({ songbook, hymns }) };
}

/** Calls the import and export routes as the admin's screens do. */
export async function createImportClient(server: Pick<TestServer, 'url' | 'createAdminToken'>) {
  const headers = { Authorization: `Bearer ${await server.createAdminToken()}` };

  async function uploadFiles(path: string, files: Files, options: object | string) {
    const body = new FormData();
    for (const [name, content] of Object.entries(files)) {
      body.append('files', new Blob([Buffer.from(content)]), name);
    }
    body.append('options', typeof options === 'string' ? options : JSON.stringify(options));
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    return { status: response.status, body: await response.json() };
  }

  async function previewFiles(files: Files, options = {}) {
    return (await uploadFiles('/imports/preview', files, options)).body;
  }

  async function importFiles(files: Files, options = {}) {
    const { baseVersion } = await previewFiles(files, options);
    return uploadFiles('/imports', files, { ...options, baseVersion });
  }

  /** Returns the download under the name that the server gives it. */
  async function exportFiles(query: string): Promise<Files> {
    const response = await fetch(`${server.url}/exports?${query}`, { headers });
    const [, name] =
      /^attachment; filename="(.+)"$/.exec(response.headers.get('Content-Disposition') ?? '') ?? [];
    if (!name) throw new Error(`GET /exports?${query} answered ${response.status} without a file.`);
    return { [name]: Buffer.from(await response.arrayBuffer()) };
  }

  return { uploadFiles, previewFiles, importFiles, exportFiles };
}
