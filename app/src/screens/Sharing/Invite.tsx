import type {ReactNode} from 'react';
import {Skeleton} from '../../components/Skeleton';

export default function Invite(): ReactNode {
    return <Skeleton />;
}
