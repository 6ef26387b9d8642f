import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';

import { TIER_NAMES } from '@/features/fighter';
import { CodeImport } from '@/shared/codes/CodeImport';
import { createDraft } from '@/shared/hooks/createDraft';
import type { BannerProps } from '@/shared/ui/Banner';
import { RemoveButton } from '@/shared/ui/RemoveButton';
import { Row } from '@/shared/ui/Row';
import { Section } from '@/shared/ui/Section';
import { Tile } from '@/shared/ui/Tile';
import { Typography } from '@/shared/ui/Typography';
import { formatDay } from '@/shared/utils/dates';

import type { ProgressReport } from '../domain/coach.types';
import { REPORT_CODE } from '../domain/reportCode';
import { removeStudent, saveReport, useStudents } from '../store/students.store';

const draft = createDraft({ text: '' });

async function importReport(report: ProgressReport): Promise<BannerProps | null> {
  const { replaced, stored } = await saveReport(report);
  return stored ? { tone: 'success', message: `${replaced ? 'Updated' : 'Added'} “${report.name}”` } : null;
}

export function StudentsPanel() {
  const students = useStudents();
  return (
    <>
      <CodeImport label="Report code" format={REPORT_CODE} draft={draft} onImport={importReport} />
      <Section title="Your students">
        {students.length === 0 && (
          <Typography color="secondary">
            None yet. Ask a student to tap Share my progress in their Profile, then paste what they send you.
          </Typography>
        )}
        {students.map(({ id, report, importedAt }) => (
          <Row
            key={id}
            leading={<Tile icon={UserRound} />}
            title={report.name}
            meta={`${TIER_NAMES[report.tier]} · ${formatDay(importedAt)}`}
            onPress={() => router.push(`/student/${id}`)}
            action={
              <RemoveButton
                name={report.name}
                consequence="Their report is deleted from this device."
                onRemove={() => removeStudent(id)}
              />
            }
          />
        ))}
      </Section>
    </>
  );
}
