import {waitFor} from '@testing-library/react-native';
import {
    appModule,
    crashlytics,
    goBack,
    newDiner,
    openTab,
    pick,
    see,
    seeNo,
    serverForFile,
    startApp,
    tap,
    type,
    visible,
} from './support';

const server = serverForFile();

/** Opens a screen of the test's own, under the name of one that the tabs do not use. */
async function openScreenOf(Component) {
    delete appModule('navigation/screens').definitionOf('SignIn/Name').topBar;
    appModule('screens/loaders').screenLoaders['SignIn/Name'] = async () => ({default: Component});
    appModule('navigation/useNavigation').openScreen('SignIn/Name');
}

beforeEach(async () => {
    await startApp(server, {as: await newDiner(server)});
    await openTab('myMenus');
});

test('a screen pushes, replaces, goes back, switches tab and sets its top bar', async () => {
    const {useNavigation} = appModule('navigation/useNavigation');
    const {useScreenVisible, useTopBar} = appModule('navigation/screenContext');
    const {Button} = appModule('components/Button');
    const shown = {};
    await openScreenOf(function Step({step = 'first'}) {
        const navigation = useNavigation();
        shown[step] = useScreenVisible();
        useTopBar({title: step, buttons: [{label: 'Away', onPress: () => navigation.switchTab('profile')}]});
        return (
            <>
                <Button label="Push" onPress={() => navigation.push('SignIn/Name', {step: 'second'})} />
                <Button label="Replace" onPress={() => navigation.replace('SignIn/Name', {step: 'third'})} />
            </>
        );
    });
    await tap('Push');
    await see('second');
    await waitFor(() => expect(shown).toEqual({first: false, second: true}));
    await tap('Replace');
    await see('third');
    await tap('Away');
    await see('Sign out');
    await openTab('myMenus');
    await goBack();
    await see('first');
});

test('a screen that crashes is reported, and leads back', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await openScreenOf(() => {
        throw new Error('Broken');
    });
    await tap('Go back');
    await seeNo('Something went wrong.');
    expect(crashlytics.recorded.splice(0)).toEqual([new Error('Broken')]);
    jest.mocked(console.error).mockRestore();
});

test("a form shows the server's refusal beside its field until that field changes", async () => {
    const {useForm} = appModule('components/forms/useForm');
    const {FormScreen} = appModule('components/forms/FormScreen');
    const {TextField} = appModule('components/forms/TextField');
    const {TimeField} = appModule('components/forms/TimeField');
    const {updateUser} = appModule('queries/account');
    const schema = require('zod').z.any();
    await openScreenOf(function Settings() {
        const form = useForm({
            schema,
            initialValues: {displayName: '', quietStart: null, quietEnd: '08:00'},
            onSubmit: updateUser,
        });
        return (
            <FormScreen form={form} submitLabel="Save">
                <TextField name="displayName" label="Name" />
                <TimeField name="quietStart" label="From" />
            </FormScreen>
        );
    });
    await type('Name', 'x'.repeat(51));
    await tap('Save');
    await see('Use at most 50 characters.');
    await pick('From', '22:15');
    expect(visible().getByText('Use at most 50 characters.')).toBeOnTheScreen();
    await type('Name', 'Xavier');
    await seeNo('Use at most 50 characters.');
    await tap('Save');
    const user = () => appModule('services/session').currentSession().user;
    await waitFor(() => expect(user()).toMatchObject({displayName: 'Xavier', quietStart: '22:15'}));
});

test('a paged list retries a failed load, then pages to its end', async () => {
    const {useInfiniteQuery} = require('@tanstack/react-query');
    const {PagedList} = appModule('components/PagedList');
    const {Row} = appModule('components/Row');
    const queryFn = jest.fn(({pageParam}) => (pageParam ? {items: ['Tarte']} : {items: ['Soupe'], nextCursor: '2'}));
    queryFn.mockRejectedValueOnce(new Error('Lost') as never);
    await openScreenOf(function Dishes() {
        const query = useInfiniteQuery({queryKey: ['dishes'], queryFn, ...appModule('queries/paging').PAGED});
        return (
            <PagedList
                query={query}
                keyExtractor={String}
                renderItem={({item}) => <Row title={item} />}
                empty={<></>}
            />
        );
    });
    await tap('Try again');
    await see('Soupe');
    await see('Tarte');
});
