import type {Command} from 'commander';

export function addImportAddressesCommand(_parent: Command): void {}
