/** `npm run assign-ids` gives an id to each data row that has none, and updates data/id-locks/. */
import { assignIds, LOCKED_DATA_SETS } from './support/ids/locked-data-sets';
import { runCommand } from './support/tasks';

runCommand(() => LOCKED_DATA_SETS.forEach(assignIds));
