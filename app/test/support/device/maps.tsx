import {Component} from 'react';
import {provide} from './device';

const host = (testID: string) => {
    const Host: any = 'View';
    return props => <Host testID={testID} {...props} />;
};
const MapHost = host('map');

/** Fire a map's or a marker's events on the views with the test ids 'map' and 'marker'. `region` is its last move. */
class MapView extends Component {
    override state = {region: undefined};
    animateToRegion = region => this.setState({region});
    animateCamera = ({center}) => this.setState(({region}: any) => ({region: {...region, ...center}}));
    override render() {
        return <MapHost {...this.props} {...this.state} />;
    }
}

provide('react-native-maps', {
    default: MapView,
    Marker: host('marker'),
    Circle: host('circle'),
});
