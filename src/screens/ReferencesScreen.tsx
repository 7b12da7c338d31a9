import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Back } from '@/components/Back';
import { LabelledButton } from '@/components/Buttons';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Title, Words } from '@/components/Typography';
import { ASSET_CREDITS, SOURCES } from '@/constants/sources';
import { tones } from '@/constants/theme';
import { openLink } from '@/services/links';

export function ReferencesScreen() {
  const [unopened, setUnopened] = useState<string>();
  const open = async (link: string) => setUnopened((await openLink(link)) ? undefined : link);

  return (
    <Screen testID="screen-references" lead={<Back adult />} title={<Title>References</Title>}>
      <Page>
        <Words>These sources support parts of the method. None of them studied this app.</Words>
        {SOURCES.map(({ supports, citation, link }) => (
          <Panel key={supports}>
            <Words look="label">{supports}</Words>
            <Words>{citation}</Words>
            {link && (
              <LabelledButton
                testID="reference-link"
                role="link"
                label={`Open in browser: ${supports}`}
                text="Open in browser"
                icon="link"
                tone={tones.resting}
                style={styles.link}
                onPress={() => open(link)}
              />
            )}
            {link && link === unopened && (
              <Words selectable role="alert" look="warning">
                No browser could be opened. The address is {link}
              </Words>
            )}
          </Panel>
        ))}
        <Panel>
          <Words look="label">Credits</Words>
          {ASSET_CREDITS.map((credit) => (
            <Words key={credit}>{credit}</Words>
          ))}
        </Panel>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', maxWidth: '100%' } });
