import {emailField} from '@dailymenu/core/api/accounts';
import {InvalidArgumentError, type Command} from 'commander';
import {findOrCreateUser, grantRole} from '../accounts/users';
import type {CommandOptions} from '../settings';
import {transferRestaurant} from '../workflows/transferRestaurant';
import {databaseCommand, withDatabase} from './withDatabase';

export function parseEmail(typed: string): string {
    const {data: email} = emailField.safeParse(typed);
    if (!email) {
        throw new InvalidArgumentError('Use an e-mail address.');
    }
    return email;
}

export function addPowerCommands(program: Command): void {
    databaseCommand(program.command('grant').description('give an account a role'), 'moderator')
        .description('let an account hide reported restaurants and menus')
        .argument('<email>', "the account's address", parseEmail)
        .action((email: string, options: CommandOptions) =>
            withDatabase(options, {whenAbsent: 'refuse'}, async database => {
                await database.write(async db => grantRole(db, await findOrCreateUser(db, email), 'moderator'));
                console.log(`${email} is a moderator.`);
            }),
        );

    databaseCommand(program, 'transfer')
        .description('give a restaurant to its manager')
        .argument('<restaurant-id>', "the last part of the restaurant's link")
        .argument('<email>', "the manager's address", parseEmail)
        .action((id: string, email: string, options: CommandOptions) =>
            withDatabase(options, {whenAbsent: 'refuse'}, async database => {
                const {name} = await database.write(db => transferRestaurant(db, id, email));
                console.log(`${email} now manages ${name}.`);
            }),
        );
}
