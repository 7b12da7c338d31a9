import { Back } from '@/components/Back';
import { Link } from '@/components/Link';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Title, Words } from '@/components/Typography';
import { ASSET_CREDITS, SOURCES } from '@/constants/sources';

export function ReferencesScreen() {
  return (
    <Screen testID="screen-references" lead={<Back adult />} title={<Title>References</Title>}>
      <Page>
        <Words>These sources support parts of the method. None of them studied this app.</Words>
        {SOURCES.map(({ supports, citation, link }) => (
          <Panel key={supports}>
            <Words look="label">{supports}</Words>
            <Words>{citation}</Words>
            {link && <Link testID="reference-link" url={link} about={supports} />}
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
