import type {ReactNode} from 'react';
import {RestaurantForm} from './RestaurantForm';

export default function New(): ReactNode {
    return <RestaurantForm />;
}
