import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {AccountHeader} from './AccountHeader';
import {SignOutRow} from './SignOutRow';

export default function Home(): ReactNode {
    return (
        <Screen>
            <AccountHeader />
            <SignOutRow />
        </Screen>
    );
}
