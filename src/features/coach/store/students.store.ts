import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { createShelf } from '@/infrastructure/storage/createShelf';
import { vault } from '@/infrastructure/storage/vault';

import type { ProgressReport, Student } from '../domain/coach.types';
import { isSameName } from '../domain/isSameName';
import { STUDENT_FORMAT } from '../domain/studentFormat';

const shelf = createShelf(vault, STUDENT_FORMAT);

export const loadStudents = shelf.load;

/** By name. */
export function useStudents(): Student[] {
  const { records } = useStore(shelf.store);
  return [...records.values()].sort((a, b) => a.report.name.localeCompare(b.report.name));
}

/** Adds a student, or replaces the report of the one with that name. */
export async function saveReport(report: ProgressReport): Promise<{ replaced: boolean; stored: boolean }> {
  const students = [...shelf.store.getState().records.values()];
  const known = students.find((student) => isSameName(student.report.name, report.name));
  const student = { id: known?.id ?? randomUUID(), importedAt: Date.now(), report };
  return { replaced: Boolean(known), stored: await shelf.edit(student.id, () => student) };
}

export const removeStudent = (id: string) => void shelf.edit(id, () => undefined);
