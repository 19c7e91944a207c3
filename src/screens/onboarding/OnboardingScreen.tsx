import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices } from '../../bootstrap/ServicesProvider';
import { HomeAreaStep } from './HomeAreaStep';
import { PermissionStep } from './PermissionStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = ['welcome', 'notifications', 'bluetooth', 'location', 'homeArea'] as const;

export function OnboardingScreen(): ReactElement {
  const { deviceAccess, settings } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const [isBackgroundLocationOffered, setIsBackgroundLocationOffered] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || stepIndex === 0) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  const step = STEPS[stepIndex] ?? 'homeArea';
  const progress = { stepNumber: stepIndex + 1, stepCount: STEPS.length };
  const showNextStep = (): void => setStepIndex(stepIndex + 1);

  // Both systems accept a request for background location only after location itself is granted.
  function continueFromLocation(): void {
    const { location, backgroundLocation } = deviceAccess.permissions.getValue();
    if (location === 'granted' && backgroundLocation === 'undetermined') {
      setIsBackgroundLocationOffered(true);
    } else {
      showNextStep();
    }
  }

  function completeOnboarding(): void {
    settings.updateFields({ hasCompletedOnboarding: true });
  }

  switch (step) {
    case 'welcome':
      return <WelcomeStep progress={progress} onContinue={showNextStep} />;
    case 'notifications':
    case 'bluetooth':
      return <PermissionStep key={step} name={step} progress={progress} onContinue={showNextStep} />;
    case 'location':
      return isBackgroundLocationOffered ? (
        <PermissionStep
          key="background"
          name="backgroundLocation"
          progress={progress}
          onContinue={showNextStep}
        />
      ) : (
        <PermissionStep key={step} name={step} progress={progress} onContinue={continueFromLocation} />
      );
    case 'homeArea':
      return <HomeAreaStep progress={progress} onContinue={completeOnboarding} />;
  }
}
