import type {Command} from 'commander';

export function addImportRestaurantsCommand(_parent: Command): void {}
