import { formatNumber } from '@crm/domain/format/count';
import { type Attendee, countAttendance, type FunctionKey } from '@crm/domain/queries/attendance';
import { parseDoorInput } from '@crm/domain/rules/guest-pass';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { Button } from '../../ui/button.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { ProgressLine } from '../../ui/progress-line.tsx';
import { Screen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Fill, Row } from '../../ui/stack.tsx';
import { FunctionLoader, type FunctionProps } from '../schedule/function-loader.tsx';
import { createFunctionAction } from '../schedule/function-screens.ts';
import { createAttendanceExportAction } from '../seating/export-attendance.ts';
import { createPrintAction } from '../seating/print-guest-list.ts';
import { DoorList } from './door-list.tsx';
import { type CurrentGuest, PartyView } from './party-view.tsx';
import { PassScanner } from './pass-scanner.tsx';
import { useDoor } from './use-door.ts';
import { openWalkInDialog } from './walk-in-dialog.tsx';

/** Keeps each guest's button near their name on a wide screen. */
const CONTENT_MAX_WIDTH = 760;

function ArrivalCount({ functionKey }: { functionKey: FunctionKey }): ReactNode {
  const attendance = useLiveQuery(countAttendance, functionKey);
  if (!attendance) return null;
  const { arrivedCount, expectedCount } = attendance;
  const note = `${formatNumber(expectedCount - arrivedCount)} to come`;
  return <ProgressLine count={arrivedCount} total={expectedCount} label="arrived" note={note} />;
}

function DoorView({ event, eventFunction }: FunctionProps): ReactNode {
  const client = useClient();
  const isWide = useIsWide();
  const searchRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [inputText, setInputText] = useState('');
  const [currentGuest, setCurrentGuest] = useState<CurrentGuest | null>(null);
  const [isScanning, setIsScanning] = useState(false);
  const { searchText } = parseDoorInput(inputText);
  // Every row receives `handleCheckIn`, so it must not change with each keystroke.
  const isSearching = searchText !== '';

  function showGuest(guest: CurrentGuest): void {
    setInputText('');
    setCurrentGuest(guest);
  }

  function handleInput(text: string): void {
    const { guestId } = parseDoorInput(text);
    setInputText(guestId ? '' : text);
    setCurrentGuest(guestId ? { id: guestId, source: 'pass' } : null);
  }

  /** Leaves the party and its table on screen, and focuses the search field for the next guest. */
  function handleCheckIn([firstGuest]: Attendee[]): void {
    const guest = isSearching ? firstGuest : currentGuest;
    if (!guest) return;
    showGuest({ id: guest.id, source: 'check-in' });
    if (!isScanning) searchRef.current?.focus();
  }

  async function addWalkIn(): Promise<void> {
    const guest = await openWalkInDialog(eventFunction.id, searchText);
    if (guest) showGuest({ id: guest.id, source: 'check-in' });
  }

  function toggleScanning(): void {
    searchRef.current?.blur();
    setInputText('');
    setIsScanning(!isScanning);
  }

  const door = useDoor({ event, eventFunction }, handleCheckIn);
  const walkInAction = {
    label: 'Walk-in',
    icon: UserPlus,
    needsConnection: true,
    onPress: addWalkIn,
  };
  const scanAction = {
    label: isScanning ? 'Stop scanning' : 'Scan pass',
    icon: isScanning ? CameraOff : ScanLine,
    onPress: toggleScanning,
  };

  return (
    <Screen
      title={`${eventFunction.title} check-in`}
      overline={event.name}
      backPath={`/events/${event.id}`}
      actions={[isWide && walkInAction]}
      primaryAction={isWide && scanAction}
      menuActions={[
        createFunctionAction('tables', eventFunction.id),
        createPrintAction(client, event, eventFunction.id),
        createAttendanceExportAction(client, { event, eventFunction }),
      ]}
    >
      <View style={{ flex: 1, maxWidth: CONTENT_MAX_WIDTH }}>
        <Toolbar>
          <ArrivalCount functionKey={door.key} />
          <SearchField
            ref={searchRef}
            label="Name, party or pass"
            value={inputText}
            onChange={handleInput}
            autoFocus={isWide}
            keepsFocusOnSubmit
          />
          {isScanning && !isSearching && (
            <PassScanner onScan={(id) => showGuest({ id, source: 'pass' })} />
          )}
        </Toolbar>
        <Fill>
          {currentGuest ? (
            <PartyView
              door={door}
              currentGuest={currentGuest}
              onClose={() => setCurrentGuest(null)}
            />
          ) : (
            <DoorList door={door} searchText={searchText} walkInAction={walkInAction} />
          )}
        </Fill>
        {!isWide && (
          <Toolbar>
            <Row style={{ paddingVertical: 4 }}>
              <Button {...walkInAction} />
              <Fill>
                <Button {...scanAction} variant={isScanning ? 'secondary' : 'primary'} />
              </Fill>
            </Row>
          </Toolbar>
        )}
      </View>
    </Screen>
  );
}

export function DoorScreen(): ReactNode {
  return <FunctionLoader>{(records) => <DoorView {...records} />}</FunctionLoader>;
}
