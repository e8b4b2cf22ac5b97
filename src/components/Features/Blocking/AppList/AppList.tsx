import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {ActivityIndicator, FlatList, View} from 'react-native';
import {searchApps} from '../../../../domain/blocking/appSelection';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectAppList,
  selectPackageNames,
} from '../../../../redux/selectors/blocking';
import {appListRequested} from '../../../../redux/slice/blockingSlice';
import {colors} from '../../../../theme';
import EmptyState from '../../../UI/EmptyState';
import PillButton from '../../../UI/PillButton';
import TextField from '../../../UI/TextField';
import Typography from '../../../UI/Typography';
import AppRow from '../AppRow';
import styles from './styles';

interface AppListProps {
  onDone(): void;
}

function ListPlaceholder() {
  const dispatch = useAppDispatch();
  const appList = useAppSelector(selectAppList);
  switch (appList.status) {
    case 'loading':
      return (
        <View style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Typography variant="caption" color="textSecondary">
            Finding your apps…
          </Typography>
        </View>
      );
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlert}
          title="Couldn’t list your apps"
          message="Your earlier choices are kept."
          button={{
            title: 'Try again',
            onPress: () => dispatch(appListRequested()),
          }}
        />
      );
    case 'loaded':
      return (
        <EmptyState
          icon={appList.apps.length > 0 ? SearchX : LayoutGrid}
          title={appList.apps.length > 0 ? 'No app found' : 'No apps to block'}
          message="Phone, Clock, Settings and your home screen always stay open, so they aren’t listed."
        />
      );
  }
}

function DoneButton({onDone}: AppListProps) {
  const count = useAppSelector(selectPackageNames).length;
  return (
    <PillButton
      title={count > 0 ? `Done · ${count} selected` : 'Done'}
      style={styles.done}
      onPress={onDone}
    />
  );
}

/** Android's app picker. Each tap is kept at once, so closing the sheet loses nothing. */
export default function AppList({onDone}: AppListProps) {
  const appList = useAppSelector(selectAppList);
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search apps"
          placeholder="App name"
          error={null}
          value={query}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={
          appList.status === 'loaded' ? searchApps(appList.apps, query) : []
        }
        keyExtractor={app => app.packageName}
        renderItem={({item}) => <AppRow app={item} />}
        ListEmptyComponent={ListPlaceholder}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
      />
      <DoneButton onDone={onDone} />
    </>
  );
}
