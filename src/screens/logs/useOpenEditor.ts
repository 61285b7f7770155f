import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { EditorParamList } from '../../navigation/routes/editor-routes';

type EditorParams = NonNullable<EditorParamList['Editor']>;

/** Returns a function that goes back to the macro's editor if that is in the stack, or pushes one. */
export function useOpenEditor(): (params: EditorParams) => void {
  const navigation = useAppNavigation();
  return (params) => {
    const editorRoutes = navigation.getState().routes.filter(({ name }) => name === 'Editor');
    const openParams = editorRoutes.at(-1)?.params as EditorParams | undefined;
    if (openParams?.macroId === params.macroId) {
      navigation.popTo('Editor', params);
    } else {
      navigation.navigate('Editor', params);
    }
  };
}
