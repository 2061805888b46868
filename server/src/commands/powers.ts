import {emailField} from '@dailymenu/core/api/accounts';
import {InvalidArgumentError, type Command} from 'commander';
import type {UserRow} from '../accounts/tables';
import {findOrCreateUser, findUser, grantRole, listModerators, revokeRole} from '../accounts/users';
import type {Writer} from '../database/access';
import type {CommandOptions} from '../settings';
import {transferRestaurant} from '../workflows/transferRestaurant';
import {databaseCommand, withDatabase} from './withDatabase';

type PowerOptions = CommandOptions & {create?: boolean};

export function parseEmail(typed: string): string {
    const {data: email} = emailField.safeParse(typed);
    if (!email) {
        throw new InvalidArgumentError('Use an e-mail address.');
    }
    return email;
}

const CREATE = ['--create', 'create the account if nobody has signed in with that address'] as const;

/** A mistyped address would hand reports or bookings to whoever holds it. */
async function accountOf(db: Writer, email: string, {create}: PowerOptions): Promise<UserRow> {
    const user = await (create ? findOrCreateUser(db, email) : findUser(db, email));
    if (!user) {
        throw new Error(`No account has the address ${email}: check its spelling, or add --create`);
    }
    return user;
}

function writeAndPrint(options: CommandOptions, work: (db: Writer) => Promise<string>): Promise<void> {
    return withDatabase(options, {whenAbsent: 'refuse'}, async database => console.log(await database.write(work)));
}

function grant(email: string, options: PowerOptions): Promise<void> {
    return writeAndPrint(options, async db => {
        await grantRole(db, await accountOf(db, email, options), 'moderator');
        return `${email} is a moderator.`;
    });
}

function revoke(email: string, options: CommandOptions): Promise<void> {
    return writeAndPrint(options, async db => {
        const user = await findUser(db, email);
        if (!user?.roles.includes('moderator')) {
            throw new Error(`${email} is not a moderator: "dailymenu list moderators" shows who is`);
        }
        await revokeRole(db, user, 'moderator');
        return `${email} is no longer a moderator.`;
    });
}

function list(options: CommandOptions): Promise<void> {
    return withDatabase(options, {whenAbsent: 'refuse'}, async database => {
        const moderators = await database.read(listModerators);
        console.log(moderators.map(({email}) => email).join('\n') || 'There is no moderator.');
    });
}

function transfer(id: string, email: string, options: PowerOptions): Promise<void> {
    return writeAndPrint(options, async db => {
        await accountOf(db, email, options);
        return `${email} now manages ${(await transferRestaurant(db, id, email)).name}.`;
    });
}

export function addPowerCommands(program: Command): void {
    databaseCommand(program.command('grant').description('give an account a role'), 'moderator')
        .description('let an account hide reported restaurants and menus')
        .argument('<email>', "the account's address", parseEmail)
        .option(...CREATE)
        .action(grant);
    databaseCommand(program.command('revoke').description('take a role from an account'), 'moderator')
        .description('make a moderator an ordinary account again')
        .argument('<email>', "the account's address", parseEmail)
        .action(revoke);
    databaseCommand(program.command('list').description('show who has a role'), 'moderators')
        .description("print the moderators' addresses")
        .action(list);
    databaseCommand(program, 'transfer')
        .description('give a restaurant to its manager')
        .argument('<restaurant-id>', "the last part of the restaurant's link")
        .argument('<email>', "the manager's address", parseEmail)
        .option(...CREATE)
        .action(transfer);
}
