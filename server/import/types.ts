import type {
  ImportField,
  ImportMessage,
  ImportOptions,
  PreviewFile,
  Resolution,
} from '@/domain/import-api';

export interface ImportSettings extends ImportOptions {
  /** A problem without an entry in `resolutions` takes the first of these that it allows. */
  defaultResolutions?: Resolution[];
  /** Header names that override the detected column of a field, in every table. */
  columnNames?: [field: ImportField, name: string][];
}

export interface InputFile {
  name: string;
  bytes: Buffer;
  /** True if the user chose the enclosing directory or archive rather than the file itself. */
  isNested: boolean;
}

export interface SourceLanguage {
  language?: string | null;
  languageTag?: string | null;
}

export interface SourceSongbook extends SourceLanguage {
  abbr?: string;
  name?: string;
}

/** A hymn as its file gives it, unvalidated. An undefined field keeps its stored value. */
export interface SourceHymn extends SourceLanguage {
  id?: string | null;
  songbook?: SourceSongbook;
  number?: string | number;
  /** The hymn's number in each songbook that the file lists, by the songbook's name key. */
  numbersBySongbook?: Map<string, string>;
  title?: string;
  lyrics: string;
  categories?: string[];
  author?: string | null;
  tune?: string | null;
  meter?: string | null;
  copyright?: string | null;
  audioUrl?: string | null;
  youtubeUrl?: string | null;
  problem?: ImportMessage;
  notes?: ImportMessage[];
}

export interface FileContent {
  hymns: SourceHymn[];
  /** The songbook of a songbook file. It is created even if `hymns` is empty. */
  songbook?: SourceSongbook;
  table?: PreviewFile['table'];
  problem?: ImportMessage;
  notes?: ImportMessage[];
}

export interface SourceFile extends FileContent {
  key: string;
  name: string;
  /** True if `problem` is a limit of the import as a whole, which skipping the file cannot solve. */
  isOverLimit?: boolean;
}
