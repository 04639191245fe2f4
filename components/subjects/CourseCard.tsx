import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { blockTitle, byCourseName, courseDetails } from '@/core/rules/course-labels';
import { hueOf } from '@/core/rules/hues';
import {
  isDecided,
  isTicked,
  withCourseToggled,
  withRestHidden,
  type Course,
  type Offer,
} from '@/core/schedule/choices';
import type { StudentSchedule } from '@/core/schedule/courses';
import { useStudent } from '@/hooks/use-family';
import { lightTap } from '@/src/services/haptics';
import { chooseCourses } from '@/src/state/marks';
import { space } from '@/src/theme/spacing';

import { CourseRow } from './CourseRow';

/** `courses` is one of the offer's blocks, or its others. */
type Props = { schedule: StudentSchedule; offer: Offer; courses: Course[] };

export function CourseCard({ schedule, offer, courses }: Props): ReactNode {
  const student = useStudent();
  const { choices, timetable } = schedule;
  const isBlock = courses !== offer.others;
  const isOpen = isBlock && !isDecided(courses, choices);
  const title = isBlock ? blockTitle(courses) : 'All other lessons';
  const outcome = courses.some(({ key }) => choices[key]) ? 'Chosen' : 'None';
  const toggle = (course: Course): void => {
    lightTap();
    chooseCourses(student, (held) => withCourseToggled(offer, held, course));
  };

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row spread style={styles.head}>
        <Label>{title}</Label>
        {isBlock ? (
          <Tag tone={isOpen ? 'warning' : 'good'} label={isOpen ? 'Choose' : outcome} />
        ) : (
          <Text variant="small" color="muted">
            Untick a club
          </Text>
        )}
      </Row>
      {[...courses].sort(byCourseName).map((course) => (
        <CourseRow
          key={course.key}
          subject={course.slots[0].subject}
          hue={hueOf(schedule, course.slots[0].subject)}
          details={courseDetails(timetable, course, isBlock)}
          isTicked={isTicked(offer, choices, course)}
          isHidden={choices[course.key] === false}
          onToggle={() => toggle(course)}
        />
      ))}
      {isOpen && (
        <Button
          kind="plain"
          small
          label="None of these"
          onPress={() => chooseCourses(student, (held) => withRestHidden(courses, held))}
          style={styles.none}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 10, paddingBottom: space.xs },
  head: { paddingBottom: space.sm },
  none: { alignSelf: 'flex-start' },
});
