import type {Command} from 'commander';

export function addBackupCommands(_parent: Command): void {}
