import type { ExportTable } from './export/ExportTable';
import { GameExport } from './export/GameExport';
import { selectSpecies } from './tables/monsterRows';
import { ExportTexts } from './text/ExportTexts';
import { LocaleBuilder } from './text/LocaleBuilder';

/** What every table builder reads from and adds texts to. */
export type BuildContext = {
  gameExport: GameExport;
  texts: ExportTexts;
  locales: LocaleBuilder;
  /** The monster rows of the released species. */
  species: ExportTable;
};

export function createBuildContext(exportDirectory: string): BuildContext {
  const gameExport = new GameExport(exportDirectory);
  const texts = new ExportTexts(gameExport);
  const species = selectSpecies(gameExport.getTable('monsters'));
  return { gameExport, texts, locales: new LocaleBuilder(texts), species };
}
