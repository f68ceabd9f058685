import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CareerRow } from '../../components/careers/CareerRow';
import { AiExposureSection } from '../../components/careers/detail/AiExposureSection';
import { BulletSection } from '../../components/careers/detail/BulletSection';
import { CareerFitCard } from '../../components/careers/detail/CareerFitCard';
import { GrowthSection } from '../../components/careers/detail/GrowthSection';
import { LevelsSection } from '../../components/careers/detail/LevelsSection';
import { QualificationsSection } from '../../components/careers/detail/QualificationsSection';
import { SkillsSection } from '../../components/careers/detail/SkillsSection';
import { SourcesSection } from '../../components/careers/detail/SourcesSection';
import { ListGroup, SectionHeader, TextButton } from '../../components/ui';
import { buildFitRequest } from '../../domain/messageRequests';
import type { CareerProfile } from '../../generated/api';
import { openCareer, openComparison } from './careerNavigation';
import { NextRolesSection } from './NextRolesSection';
import { StartConversationButton } from './StartConversationButton';

/** Everything under the salary card. A section without data is omitted. */
export function CareerSections({ profile }: { profile: CareerProfile }): ReactElement {
  const { fit, skills, levels, nextRoles, aiExposure, relatedCareers } = profile;
  return (
    <>
      {fit && (
        <CareerFitCard
          fit={fit}
          onAddFacts={() => router.navigate('/about-you')}
          recheckButton={
            <StartConversationButton
              label="Check again"
              variant="secondary"
              size="small"
              counselorId={profile.counselorId}
              message={buildFitRequest(profile)}
            />
          }
        />
      )}
      <GrowthSection profile={profile} />
      <BulletSection title="Responsibilities" items={profile.responsibilities} />
      <BulletSection title="A typical day" items={profile.dailyTasks} />
      <QualificationsSection requirements={profile.requirements} />
      {skills.length > 0 && <SkillsSection skills={skills} />}
      {levels.length > 0 && <LevelsSection levels={levels} />}
      {nextRoles.length > 0 && <NextRolesSection profile={profile} />}
      {aiExposure && <AiExposureSection exposure={aiExposure} />}
      {relatedCareers.length > 0 && (
        <>
          <SectionHeader
            title="Related careers"
            action={<TextButton label="Compare" onPress={() => openComparison([profile.id])} />}
          />
          <ListGroup>
            {relatedCareers.map((career) => (
              <CareerRow key={career.id} career={career} onPress={() => openCareer(career.id)} />
            ))}
          </ListGroup>
        </>
      )}
      <SourcesSection sources={profile.sources} onOpenCredits={() => router.navigate('/privacy')} />
    </>
  );
}
