import type {Command} from 'commander';

export function addPowerCommands(_parent: Command): void {}
