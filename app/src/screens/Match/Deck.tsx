import type {ReactNode} from 'react';
import {SampleBanner} from '../../components/SampleBanner';

export default function Deck(): ReactNode {
    return <SampleBanner />;
}
