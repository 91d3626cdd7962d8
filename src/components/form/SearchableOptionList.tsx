import Fuse from "fuse.js";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../AppText";
import { NoResultsState } from "../states/NoResultsState";
import { OptionList, type OptionListProps } from "./OptionList";
import { SearchField } from "./SearchField";

const MIN_SEARCHABLE_COUNT = 9;
const MAX_VISIBLE_COUNT = 30;

/** An OptionList that gains a search field when it is long, and then mounts only the best matches. */
export function SearchableOptionList<Value>({
  options,
  ...listProps
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const searchIndex = useMemo(
    () =>
      new Fuse(options, {
        keys: ["label", "description"],
        threshold: 0.25,
        ignoreDiacritics: true,
        ignoreLocation: true,
      }),
    [options],
  );
  const matches = searchText.trim()
    ? searchIndex.search(searchText.trim()).map(({ item }) => item)
    : options;

  return (
    <>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t("common.search")} value={searchText} onChange={setSearchText} />
      )}
      <OptionList {...listProps} options={matches.slice(0, MAX_VISIBLE_COUNT)} />
      {matches.length === 0 && <NoResultsState />}
      {matches.length > MAX_VISIBLE_COUNT && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t("common.searchForMore", { hiddenCount: matches.length - MAX_VISIBLE_COUNT })}
        </AppText>
      )}
    </>
  );
}
