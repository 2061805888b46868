import type {ReactNode} from 'react';
import {SampleBanner} from '../../components/SampleBanner';

export default function List(): ReactNode {
    return <SampleBanner />;
}
