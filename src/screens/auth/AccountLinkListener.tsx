import {useEffect} from 'react';
import {useToast} from '../../components';
import {parseAccountLink} from '../../features/account/accountLink';
import {linkOpened} from '../../features/account/pendingLinkSlice';
import {usePlatform} from '../../platform';
import {useAppDispatch} from '../../store';

/** Stays mounted for the life of the app, so that the link that launched it is read only once. */
export function AccountLinkListener(): null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {links, appInfo} = usePlatform();

  useEffect(() => {
    const openUrl = (url: string) => {
      const link = parseAccountLink(url, appInfo.allowsCleartext);
      if (link) {
        dispatch(linkOpened(link));
      } else {
        showToast("That link can't be opened. Use the code from the e-mail.", {tone: 'danger'});
      }
    };
    void links.getInitialUrl().then(url => url && openUrl(url));
    return links.subscribe(openUrl);
  }, [appInfo, dispatch, links, showToast]);

  return null;
}
