import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnSiteVisitList } from "../../api/lists/visits";
import { SearchField } from "../../components/form/SearchField";
import { ListScreen } from "../../components/screen/ListScreen";
import { NoResultsState } from "../../components/states/NoResultsState";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { EmptyBoard } from "./EmptyBoard";
import { OnSiteCard } from "./OnSiteCard";
import { REFRESH_INTERVAL_MS } from "./useLiveBoard";

/** Separate from the board, whose overview would leave no room for matches above the keyboard. */
export function OnSiteSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const visitList = useOnSiteVisitList({ search });

  return (
    <ListScreen
      title={t("live.onSiteNow")}
      subtitle={t("live.allLocations")}
      listHeader={
        <SearchField
          label={t("live.search")}
          value={searchText}
          onChange={setSearchText}
          autoFocus
        />
      }
      list={visitList}
      renderItem={(visit) => <OnSiteCard visit={visit} currentTime={currentTime} />}
      emptyState={search ? <NoResultsState /> : <EmptyBoard />}
    />
  );
}
