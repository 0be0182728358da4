// The entry of the admin bundle. Only `LazyAdminScreen` may import it.
export { SignInScreen } from './auth/SignInScreen';
export { BoardEditorScreen } from './board/BoardEditorScreen';
export { BoardListScreen } from './board/BoardListScreen';
export { CatalogScreen } from './catalog/CatalogScreen';
export { HymnEditorScreen } from './editor/HymnEditorScreen';
export { FiltersScreen } from './filters/FiltersScreen';
export { HistoryScreen } from './history/HistoryScreen';
export { PublicationScreen } from './history/PublicationScreen';
export { ExportScreen } from './import/ExportScreen';
export { ImportScreen } from './import/ImportScreen';
export { RearrangeScreen } from './moves/RearrangeScreen';
export { RetireScreen } from './moves/RetireScreen';
export { SwapScreen } from './moves/SwapScreen';
export { TransferScreen } from './moves/TransferScreen';
