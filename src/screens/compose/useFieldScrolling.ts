import { useRef } from 'react';
import type { RefCallback, RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

interface FieldScrolling<Field> {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the first child of the scroll view, which must contain every field. */
  formRef: RefObject<View | null>;
  registerField(field: Field): RefCallback<View>;
  scrollToField(field: Field): void;
}

export function useFieldScrolling<Field>(): FieldScrolling<Field> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const formRef = useRef<View>(null);
  const fieldViews = useRef(new Map<Field, View | null>());
  const isMotionReduced = useReducedMotion();

  return {
    scrollRef,
    formRef,
    registerField: (field) => (view) => {
      fieldViews.current.set(field, view);
    },
    scrollToField: (field) => {
      if (formRef.current) {
        fieldViews.current.get(field)?.measureLayout(formRef.current, (_left, top) => {
          scrollRef.current?.scrollTo({ y: top, animated: !isMotionReduced });
        });
      }
    },
  };
}
