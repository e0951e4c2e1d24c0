// A screen whose code loads when first needed, or earlier through `prefetch`. React.lazy would
// suspend even once the code is here, and Suspense holds back what follows a fallback.
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** Gives a navigator's `getComponent`. */
export function lazyScreen(load) {
  let loaded;
  const prefetch = async () => (loaded = await load());

  function Screen(props) {
    const [module, setModule] = useState(loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!module) prefetch().then(setModule, showBoundary);
    }, [module, showBoundary]);
    return module ? <module.default {...props} /> : null;
  }

  return Object.assign(() => Screen, { prefetch });
}
