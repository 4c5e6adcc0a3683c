/**
 * Home: the Urgent strip, the month grid, and the selected day's visits and deadlines. Without a
 * selection it lists today in the current month, and every deadline in any other month.
 */
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddCampaignButton } from '@/components/AddCampaignButton';
import { CampaignCard } from '@/components/CampaignCard';
import { CampaignList } from '@/components/CampaignList';
import { MonthSelector } from '@/components/MonthSelector';
import { NoCampaignsState } from '@/components/NoCampaignsState';
import { Screen } from '@/components/Screen';
import { useToday } from '@/context/TodayContext';
import { getMonthSchedule } from '@/domain/calendar';
import { getMonthOfDay } from '@/domain/dates';
import { useCampaigns } from '@/hooks/useCampaigns';
import { AgendaHeader } from './AgendaHeader';
import { MonthGrid } from './MonthGrid';
import { UrgentStrip } from './UrgentStrip';

const NO_SELECTION = { month: undefined, day: undefined };

const renderDayRow = ({ item }) => <CampaignCard campaign={item} isInDayList />;
const renderMonthRow = ({ item }) => <CampaignCard campaign={item} />;

/** A new day, or a tap on a reminder, clears the selection. */
export function HomeScreen({ route }) {
  const today = useToday();
  return (
    <Screen>
      <Calendar key={`${today}/${route.params?.requestedAt}`} today={today} />
    </Screen>
  );
}

function Calendar({ today }) {
  const { t } = useTranslation();
  const campaigns = useCampaigns();
  const [selection, setSelection] = useState(NO_SELECTION);

  const month = selection.month ?? getMonthOfDay(today);
  const listedDay = selection.day ?? (month === getMonthOfDay(today) ? today : undefined);
  const schedule = useMemo(() => getMonthSchedule(campaigns, month), [campaigns, month]);
  const deadlines = listedDay ? (schedule.deadlinesByDay[listedDay] ?? []) : schedule.deadlines;
  const visits = schedule.visitsByDay[listedDay] ?? [];
  const isMonthEmpty = schedule.deadlines.length === 0;

  const header = (
    <>
      <UrgentStrip campaigns={campaigns} />
      <MonthSelector
        month={month}
        onChange={(nextMonth) => setSelection({ month: nextMonth })}
        onReset={listedDay === today ? undefined : () => setSelection(NO_SELECTION)}
      />
      <MonthGrid
        month={month}
        schedule={schedule}
        selectedDay={selection.day}
        onSelectDay={(day) => setSelection({ month, day })}
      />
      {(!isMonthEmpty || visits.length > 0) && (
        <AgendaHeader month={month} day={listedDay} visits={visits} dueCount={deadlines.length} />
      )}
      {isMonthEmpty && (
        <NoCampaignsState
          title={t('home.emptyMonth')}
          message={t('home.emptyMonthAction')}
          deadline={selection.day}
        />
      )}
    </>
  );

  return (
    <>
      <CampaignList
        campaigns={deadlines}
        renderItem={listedDay ? renderDayRow : renderMonthRow}
        ListHeaderComponent={header}
      />
      <AddCampaignButton deadline={selection.day} />
    </>
  );
}
