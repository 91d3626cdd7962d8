import type { ReactElement } from "react";
import type { AccessFailure } from "../../api/generated";
import { type FailureSubject, useFailureFix } from "../../hooks/useFailureFix";
import { describeFailure } from "../../utils/describeFailure";
import { isAwaitingReview } from "../../utils/describeReadiness";
import { Button } from "../Button";
import { RowGroup } from "../RowGroup";
import { StatusRow } from "../StatusRow";

interface FailureListProps {
  /** A visit or a readiness item. */
  subject: FailureSubject & { failures: AccessFailure[] };
  isPlain?: boolean;
}

/** Each failed check, with the button that fixes it when the current role can. */
export function FailureList({ subject, isPlain }: FailureListProps): ReactElement {
  const findFailureFix = useFailureFix();

  return (
    <RowGroup isPlain={isPlain}>
      {subject.failures.map((failure) => {
        const { title, detail } = describeFailure(failure);
        const fix = findFailureFix(failure, subject);
        return (
          <StatusRow
            key={[failure.code, failure.ownerType, failure.documentType].join()}
            tone={isAwaitingReview(failure) ? "warning" : "danger"}
            title={title}
            subtitle={detail}
            trailing={fix && <Button {...fix} isCompact />}
          />
        );
      })}
    </RowGroup>
  );
}
